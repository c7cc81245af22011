import { addDays, kstDay } from '@kkachi/rules';
import { useMutation, useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import type { PanelPost, PostDraft } from '../../panel/contract';
import { StatusText } from './controls';
import { PostForm } from './PostForm';
import { requestPanel } from './requestPanel';

const SUCCESS_MESSAGES = { POST: 'Published.', PUT: 'Edited.', DELETE: 'Removed.' };

type PostChange = { method: keyof typeof SUCCESS_MESSAGES; draft?: PostDraft };

/** It closes tomorrow, so saving it gives the 09:00 job an alert to send. */
const createExampleDraft = (): PostDraft => ({
  title: '계절수업 추가 수강신청 안내',
  body: `빈자리가 생긴 과목의 신청을 받습니다.\n신청 마감: ${addDays(kstDay(new Date()), 1).replaceAll('-', '. ')}. 17:00`,
});

export const BoardPosts = ({ boardId }: { boardId: string }): ReactNode => {
  const postsPath = `/boards/${boardId}/posts`;
  const posts = useQuery({ queryKey: ['posts', boardId], queryFn: () => requestPanel<PanelPost[]>('GET', postsPath) });
  const [selectedId, setSelectedId] = useState('');
  const selectedPost = posts.data?.find(({ id }) => String(id) === selectedId);

  const change = useMutation({
    mutationFn: ({ method, draft }: PostChange) =>
      requestPanel<{ id: number }>(method, selectedPost ? `${postsPath}/${selectedPost.id}` : postsPath, draft),
    onSuccess: async ({ id }) => {
      await posts.refetch();
      setSelectedId(String(id));
    },
  });
  const selectPost = (id: string): void => {
    setSelectedId(id);
    change.reset();
  };
  const successMessage = change.isSuccess ? SUCCESS_MESSAGES[change.variables.method] : undefined;

  return (
    <fieldset disabled={change.isPending}>
      <div className="panel-row">
        <label htmlFor="post">Post</label>
        <select
          id="post"
          value={selectedPost?.id ?? ''}
          onFocus={() => posts.refetch()}
          onChange={({ target }) => selectPost(target.value)}
        >
          <option value="">New post</option>
          {posts.data?.map(({ id, title }) => (
            <option key={id} value={id}>
              {title}
            </option>
          ))}
        </select>
      </div>
      <PostForm
        key={selectedPost?.id}
        initialDraft={selectedPost ?? createExampleDraft()}
        onSubmit={(draft) => change.mutate({ method: selectedPost ? 'PUT' : 'POST', draft })}
      >
        <StatusText message={change.isPending ? 'Collecting…' : successMessage} error={change.error} />
        {selectedPost && (
          <button type="button" className="panel-destructive" onClick={() => change.mutate({ method: 'DELETE' })}>
            Remove
          </button>
        )}
        <button className="panel-primary">{selectedPost ? 'Save edit' : 'Publish'}</button>
      </PostForm>
    </fieldset>
  );
};
