import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../components/Button';
import { ListRow } from '../components/ListRow';
import { Sheet, SheetBody, type SheetProps } from '../components/Sheet';
import { Text } from '../components/Text';

export function LocateFileSheet({ title, message, matches, skippable, close }: SheetProps<'locateFile'>): ReactNode {
  const { t } = useTranslation();
  const actions = (
    <>
      {skippable ? (
        <Button title={t('gtkwave.skip')} onPress={() => close('skip')} />
      ) : (
        <Button title={t('common.cancel')} onPress={() => close()} />
      )}
      <Button kind="primary" icon="folderOpen" title={t('gtkwave.chooseFile')} onPress={() => close('pick')} />
    </>
  );
  return (
    <Sheet title={title} onClose={close} actions={actions}>
      <SheetBody>
        <Text>{message}</Text>
        {matches.length > 0 && (
          <View>
            <Text variant="label" tone="muted">
              {t('gtkwave.inLibrary')}
            </Text>
            {matches.map((match, index) => (
              <ListRow
                key={index}
                {...match}
                endIcon="chevronRight"
                style={styles.match}
                onPress={() => close(index)}
              />
            ))}
          </View>
        )}
      </SheetBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({ match: { marginHorizontal: -16 } });
