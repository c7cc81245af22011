import { type ReactNode, useState } from 'react';

import type { PostDraft } from '../../panel/contract';

type PostFormProps = { initialDraft: PostDraft; onSubmit: (draft: PostDraft) => void; children: ReactNode };

export const PostForm = ({ initialDraft, onSubmit, children }: PostFormProps): ReactNode => {
  const [title, setTitle] = useState(initialDraft.title);
  const [body, setBody] = useState(initialDraft.body);

  return (
    <form
      onSubmit={(event) => {
        event.preventDefault();
        onSubmit({ title, body });
      }}
    >
      <div className="panel-row">
        <label htmlFor="post-title">Title</label>
        <input id="post-title" autoComplete="off" value={title} onChange={({ target }) => setTitle(target.value)} />
      </div>
      <div className="panel-row">
        <label htmlFor="post-body">Body</label>
        <textarea id="post-body" rows={3} value={body} onChange={({ target }) => setBody(target.value)} />
      </div>
      <div className="panel-row">{children}</div>
    </form>
  );
};
