import type { ElementContent, Properties } from 'hast';
import { createElement, useRef, useState, type ElementType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';

import { Button } from '../components/Button';
import { Sheet, SheetBody, type SheetProps } from '../components/Sheet';

const components: Record<string, ElementType> = { g: G, path: Path, rect: Rect, text: Text };

/** iOS exports the view at its own size, in the screen's pixels. The others stretch it to the size asked for. */
const exportScale = Platform.OS === 'ios' ? 1 : 2;

/** A phone tries only the first family of a list, and Android knows only the last, generic one. */
function familyOf({ fontFamily }: Properties): Properties[string] {
  return Platform.OS === 'android' && typeof fontFamily === 'string' ? fontFamily.split(', ').at(-1) : fontFamily;
}

function render(node: ElementContent, key = 0): ReactNode {
  // In a browser, the library's export would turn double quotes into single ones.
  if (node.type !== 'element') return node.value.replaceAll('"', '″');
  const props = { ...node.properties, fontFamily: familyOf(node.properties), key };
  return createElement(components[node.tagName] ?? G, props, node.children.map(render));
}

/** The preview is also what makes the PNG: SVG is set in the system's fonts, which have every script. */
export function PictureSheet({ picture: { width, height, content }, close }: SheetProps<'sharePicture'>): ReactNode {
  const { t } = useTranslation();
  const svg = useRef<Svg>(null);
  const [room, setRoom] = useState(width);
  const share = (): void => svg.current?.toDataURL(close, { width: width * exportScale, height: height * exportScale });
  const actions = (
    <>
      <Button title={t('common.cancel')} onPress={() => close()} />
      <Button kind="primary" icon="share2" title={t('share.action')} onPress={share} />
    </>
  );
  return (
    <Sheet title={t('share.titles.picture')} onClose={close} actions={actions}>
      <SheetBody>
        <View
          accessible
          role="img"
          aria-label={t('share.preview')}
          style={[styles.preview, { aspectRatio: width / height }]}
          onLayout={(event) => setRoom(event.nativeEvent.layout.width)}
        >
          <View style={[styles.fullSize, { width, height, transform: [{ scale: room / width }] }]}>
            <Svg ref={svg} width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
              {render(content)}
            </Svg>
          </View>
        </View>
      </SheetBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { overflow: 'hidden' },
  fullSize: { position: 'absolute', transformOrigin: 'left top' },
});
