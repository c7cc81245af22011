import { type Topic, TOPICS } from '@kkachi/api';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import IdCard from 'lucide-react-native/icons/id-card';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Plane from 'lucide-react-native/icons/plane';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionRow } from '../OptionRow';
import { Sheet } from '../Sheet';

const ICONS: Record<Topic, LucideIcon> = {
  scholarship: GraduationCap,
  employment: Briefcase,
  internship: IdCard,
  exchange: Plane,
  event: PartyPopper,
  academic: BookOpen,
  other: Ellipsis,
};

type Props = { open: boolean; topics: Topic[]; onChange: (topics: Topic[]) => void; onClose: () => void };

export const TopicSheet = ({ open, topics, onChange, onClose }: Props): ReactNode => {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<Topic[]>();
  const chosen = draft ?? topics;

  const toggle = (topic: Topic): void => setDraft(TOPICS.filter((each) => chosen.includes(each) !== (each === topic)));
  const close = (): void => {
    setDraft(undefined);
    onClose();
  };
  const apply = (): void => {
    onChange(chosen);
    close();
  };

  return (
    <Sheet open={open} title={t('topic.title')} onClose={close} onApply={apply}>
      {TOPICS.map((topic) => (
        <OptionRow
          key={topic}
          role="checkbox"
          icon={ICONS[topic]}
          label={t(`topic.${topic}`)}
          checked={chosen.includes(topic)}
          onPress={() => toggle(topic)}
        />
      ))}
    </Sheet>
  );
};
