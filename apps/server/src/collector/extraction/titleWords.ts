// Patterns over a squeezed title, which show what the dates in a notice mean.

export const EXTENSION = /연장(?!신청|운영|개방)|extended/;

export const PROCEDURE = /신청|접수|제출|등록|납부|정정|철회|포기|평가|조사|설문|공모|applica|registration/;

export const EVENT =
  /특강|강연|설명회|세미나|워크[숍샵]|캠프|박람회|행사|축제|포럼|간담회|상담회|부스|콘서트|견학|탐방|연수|교육참[가여]|workshop|seminar|lecture|fair/;

export const REQUIRED_TRAINING = /(?:안전|예방|의무|필수|법정|인권)교육|교육이수/;
