import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import type { PanelBoard } from '../../panel/contract';
import { BoardPosts } from './BoardPosts';
import { Section } from './controls';
import { requestPanel } from './requestPanel';

export const CampusControls = (): ReactNode => {
  const { data: boards = [] } = useQuery({
    queryKey: ['boards'],
    queryFn: () => requestPanel<PanelBoard[]>('GET', '/boards'),
  });
  const [boardIndex, setBoardIndex] = useState(0);
  const board = boards[boardIndex];
  // With --boards, the campus has no boards to edit.
  if (!board) return null;

  return (
    <Section title="Sample campus">
      <div className="panel-row">
        <label htmlFor="board">Board</label>
        <select id="board" value={board.id} onChange={({ target }) => setBoardIndex(target.selectedIndex)}>
          {boards.map(({ id, name }) => (
            <option key={id} value={id}>
              {name}
            </option>
          ))}
        </select>
        <a href={board.listPath} target="_blank">
          Open site
        </a>
      </div>
      <BoardPosts boardId={board.id} />
    </Section>
  );
};
