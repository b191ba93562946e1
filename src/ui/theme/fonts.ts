import inter from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import interStrong from '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';
import jetBrainsMono from '@expo-google-fonts/jetbrains-mono/400Regular/JetBrainsMono_400Regular.ttf';
import { Platform } from 'react-native';

export const fontFiles = { inter, interStrong, jetBrainsMono };

// Without a generic family, a browser sets Chinese, Japanese and Korean in a serif face.
const family = (name: keyof typeof fontFiles): string => (Platform.OS === 'web' ? `${name}, sans-serif` : name);

export const fonts = { regular: family('inter'), strong: family('interStrong'), mono: family('jetBrainsMono') };
