import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { fonts } from '../theme/fonts';
import { radius, target } from '../theme/metrics';
import { themedStyles, useTheme } from '../theme/useTheme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props extends TextInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

function Input({ label, before, after, style, ...rest }: Props & { before?: ReactNode; after?: ReactNode }): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, focused && styles.focused]}>
      {before}
      <TextInput
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        keyboardAppearance={theme.dark ? 'dark' : 'light'}
        placeholderTextColor={theme.muted}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, style]}
        {...rest}
      />
      {after}
    </View>
  );
}

/** A field of a form, with its label above and its error or hint below. */
export function TextField({ error, hint, ...rest }: Props & { error?: string; hint?: string }): ReactNode {
  const remark = error ?? hint;
  return (
    <View style={useStyles().field}>
      <Text variant="label" tone="muted">
        {rest.label}
      </Text>
      <Input {...rest} />
      {remark ? (
        <Text variant="caption" tone={error ? 'danger' : 'muted'} aria-live="polite">
          {remark}
        </Text>
      ) : null}
    </View>
  );
}

/** `after` takes the place of the button that clears it. */
export function SearchField(props: Props & { after?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const lens = (
    <View style={useStyles().lens}>
      <Icon name="search" tone="muted" size={16} />
    </View>
  );
  const clear = <IconButton label={t('common.clear')} icon="x" tone="muted" onPress={() => props.onChangeText('')} />;
  return (
    <Input
      enterKeyHint="search"
      placeholder={props.label}
      before={lens}
      after={props.value !== '' && clear}
      {...props}
    />
  );
}

const useStyles = themedStyles((theme) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: theme.raised,
    backgroundColor: theme.raised,
  },
  focused: { borderColor: theme.accent },
  lens: { paddingLeft: 12 },
  // Below 16 px, Safari on a phone zooms the page to the field.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: target,
    paddingHorizontal: 10,
    color: theme.text,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
