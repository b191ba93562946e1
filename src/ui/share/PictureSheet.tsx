import type { ElementContent } from 'hast';
import { createElement, useRef, type ElementType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';

import { Button } from '../components/Button';
import { Sheet, SheetBody, type SheetProps } from '../components/Sheet';

const components: Record<string, ElementType> = { g: G, path: Path, rect: Rect, text: Text };

const pixelsPerPoint = 2;

function render(node: ElementContent, key = 0): ReactNode {
  // In a browser, the library's export would turn double quotes into single ones.
  if (node.type !== 'element') return node.value.replaceAll('"', '″');
  return createElement(components[node.tagName] ?? G, { ...node.properties, key }, node.children.map(render));
}

/** The preview is also what makes the PNG: SVG is set in the system's fonts, which have every script. */
export function PictureSheet({ picture: { width, height, content }, close }: SheetProps<'sharePicture'>): ReactNode {
  const { t } = useTranslation();
  const svg = useRef<Svg>(null);
  const share = (): void =>
    svg.current?.toDataURL(close, { width: width * pixelsPerPoint, height: height * pixelsPerPoint });
  const actions = (
    <>
      <Button title={t('common.cancel')} onPress={() => close()} />
      <Button kind="primary" icon="share2" title={t('share.action')} onPress={share} />
    </>
  );
  return (
    <Sheet title={t('share.titles.picture')} onClose={close} actions={actions}>
      <SheetBody>
        <View accessible role="img" aria-label={t('share.preview')} style={{ aspectRatio: width / height }}>
          <Svg ref={svg} width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
            {render(content)}
          </Svg>
        </View>
      </SheetBody>
    </Sheet>
  );
}
