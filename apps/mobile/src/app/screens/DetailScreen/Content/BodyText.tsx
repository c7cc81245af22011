import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { splitIntoRuns } from '../../../../entities/textLinks';
import { AppText } from '../../../components/AppText';
import { useOpenOutside } from '../../../stores/useOpenOutside';

// A phone draws each text view as one surface, so a long body is cut into blocks, between two written lines.
const BLOCK = /[^]{2000,}?[^\n]\n(?=[^\n])|[^]+/g;

export const BodyText = memo(function BodyText({ body }: { body: string }): ReactNode {
  const openOutside = useOpenOutside();
  return (
    <View>
      {body.match(BLOCK)?.map((block, blockIndex) => (
        <AppText key={blockIndex} selectable kind="body">
          {splitIntoRuns(block.replace(/\n$/, '')).map(({ text, url }, index) =>
            url ? (
              <AppText
                key={index}
                role="link"
                kind="body"
                color="accent"
                style={styles.link}
                onPress={() => openOutside(url)}
              >
                {text}
              </AppText>
            ) : (
              text
            ),
          )}
        </AppText>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
