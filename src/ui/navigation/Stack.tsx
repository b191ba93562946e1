import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
  type ParamListBase,
  type StackActionHelpers,
  type StackNavigationState,
  type StackRouterOptions,
  type TypedNavigator,
} from '@react-navigation/native';
import {
  NativeStackView,
  type NativeStackNavigationEventMap,
  type NativeStackNavigationOptions,
  type NativeStackNavigatorProps,
  type NativeStackTypeBag,
} from '@react-navigation/native-stack';
import { partition } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Routes } from './screens';

function SheetStackNavigator(props: NativeStackNavigatorProps): ReactNode {
  const { state, render, ...stack } = useNavigationBuilder<
    StackNavigationState<ParamListBase>,
    StackRouterOptions,
    StackActionHelpers<ParamListBase>,
    NativeStackNavigationOptions,
    NativeStackNavigationEventMap
  >(StackRouter, props);
  const [sheets, routes] = partition(state.routes, ({ name }) => name === 'Sheet');
  return render(
    <View style={styles.fill}>
      <NativeStackView {...stack} state={{ ...state, routes, index: routes.length - 1 }} />
      {sheets.map(({ key }) => (
        <View key={key} style={StyleSheet.absoluteFill}>
          {stack.descriptors[key]?.render()}
        </View>
      ))}
    </View>,
  );
}

/**
 * A native stack whose sheets are plain views on top of it. iOS presents its file picker and share sheet from the
 * topmost native modal, so a sheet that opened one of them as it closed would take it along, and no answer would come.
 */
export const Stack: TypedNavigator<NativeStackTypeBag<Routes>> = createNavigatorFactory(SheetStackNavigator)();

const styles = StyleSheet.create({ fill: { flex: 1 } });
