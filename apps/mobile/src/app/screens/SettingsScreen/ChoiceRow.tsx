import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { CardRow } from '../../components/Card/CardRow';
import { OptionRow } from '../../components/OptionRow';
import { Sheet } from '../../components/Sheet';

type Props<Choice extends string> = {
  title: string;
  choices: readonly Choice[];
  chosen: Choice;
  icons?: Record<Choice, LucideIcon>;
  labelOf: (choice: Choice) => string;
  onChoose: (choice: Choice) => void;
};

/** A row that shows one choice, and opens a sheet of the others. */
export const ChoiceRow = <Choice extends string>({
  title,
  choices,
  chosen,
  icons,
  labelOf,
  onChoose,
}: Props<Choice>): ReactNode => {
  const [open, setOpen] = useState(false);

  const choose = (choice: Choice): void => {
    setOpen(false);
    onChoose(choice);
  };

  return (
    <>
      <CardRow label={title} value={labelOf(chosen)} onPress={() => setOpen(true)} />
      <Sheet open={open} title={title} onClose={() => setOpen(false)}>
        <View role="radiogroup" aria-label={title}>
          {choices.map((choice) => (
            <OptionRow
              key={choice}
              role="radio"
              icon={icons?.[choice]}
              label={labelOf(choice)}
              checked={choice === chosen}
              onPress={() => choose(choice)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
};
