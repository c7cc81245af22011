import type { Topic } from '@kkachi/api';
import { intersection, sumBy } from 'es-toolkit';

type Answer = { deadline: string | null; deadlineTime: string | null; topics: Topic[] };

/** `alsoAccept` holds other defensible dates, and null where "no deadline" is defensible. */
type Marked = { found: Answer; label: Answer & { alsoAccept: (string | null)[] } };

const share = (name: string, all: Marked[], passes: (marked: Marked) => boolean): string => {
  const count = all.filter(passes).length;
  return `${name}: ${all.length > 0 ? `${((100 * count) / all.length).toFixed(1)}%` : 'n/a'} (${count}/${all.length})`;
};

const isRight = ({ found, label }: Marked): boolean =>
  found.deadline !== null && [label.deadline, ...label.alsoAccept].includes(found.deadline);

export const scoreExtraction = (all: Marked[]): string[] => {
  const shown = all.filter(({ found }) => found.deadline);
  const real = all.filter(({ label }) => label.deadline);
  const sameDay = real.filter(({ found, label }) => found.deadline === label.deadline);
  const scholarships = all.filter(({ label }) => label.topics.includes('scholarship'));
  const agreed = sumBy(all, ({ found, label }) => intersection(found.topics, label.topics).length);
  const named = sumBy(all, ({ found, label }) => found.topics.length + label.topics.length);
  return [
    `notices: ${all.length}`,
    share('deadline precision', shown, isRight),
    share('deadline recall', real, isRight),
    share('closing time right', sameDay, ({ found, label }) => found.deadlineTime === label.deadlineTime),
    `topics micro F1: ${named > 0 ? ((2 * agreed) / named).toFixed(3) : 'n/a'}`,
    share('scholarship recall', scholarships, ({ found }) => found.topics.includes('scholarship')),
  ];
};
