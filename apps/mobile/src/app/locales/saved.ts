export const saved = {
  ko: {
    save: '저장',
    savedWithoutDeadline: '저장했어요. 마감일이 없어서 알림은 오지 않아요',
    setDeadline: '마감일 정하기',
    unsaved: '저장을 취소했어요',
    undo: '되돌리기',
    rolledBack: '바꾸지 못해서 원래대로 돌려놨어요. 다시 시도해 주세요',
    overLimit: '공지는 {{limit}}개까지 저장할 수 있어요. 지난 공지를 정리해 주세요',
    applied: '신청 완료',
  },
  en: {
    save: 'Save',
    savedWithoutDeadline: 'Saved. With no deadline, it will bring no reminder',
    setDeadline: 'Set deadline',
    unsaved: 'Removed from Saved',
    undo: 'Undo',
    rolledBack: 'That change could not be saved. Try again',
    overLimit: 'You can save up to {{limit}} announcements. Remove an old one first',
    applied: 'Applied',
  },
};
