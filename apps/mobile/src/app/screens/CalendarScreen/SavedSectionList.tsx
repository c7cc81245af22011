import type { Announcement } from '@kkachi/api';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { AnnouncementRow } from '../../components/AnnouncementRow';
import { SectionHeading } from './SectionHeading';

/** A string is a section's title. */
type Entry = string | Announcement;

type Props = { sections: { title: string; items: Announcement[] }[]; header?: ReactElement };

const getEntryKey = (entry: Entry): string => (typeof entry === 'string' ? entry : entry.id);
const getEntryType = (entry: Entry): string => (typeof entry === 'string' ? 'heading' : 'row');
const renderEntry: ListRenderItem<Entry> = ({ item }) =>
  typeof item === 'string' ? <SectionHeading title={item} /> : <AnnouncementRow announcement={item} showApplied />;

/** Omits the sections that have no items. */
export const SavedSectionList = ({ sections, header }: Props): ReactNode => {
  const listRef = useRef<FlashListRef<Entry>>(null);
  useScrollToTop(listRef);

  return (
    <FlashList
      ref={listRef}
      data={sections.flatMap(({ title, items }) => (items.length > 0 ? [title, ...items] : []))}
      renderItem={renderEntry}
      keyExtractor={getEntryKey}
      getItemType={getEntryType}
      // Anchoring to a row would scroll the month grid away when another day is selected.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({ content: { paddingBottom: 16 } });
