import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SkyPhase } from '@/domain/sun';
import { SKY_GRADIENTS } from '@/theme/skyColors';

import { AppearingView } from '../AppearingView';

/** A card in the colours of the sky. Its text is white in both colour schemes. */
export function SkySurface({ skyPhase, children }: PropsWithChildren<{ skyPhase: SkyPhase }>) {
  const gradient = SKY_GRADIENTS[skyPhase];
  return (
    <AppearingView>
      <View
        className="gap-4 overflow-hidden rounded-3xl p-4"
        style={{ backgroundColor: gradient[1] }}
      >
        <LinearGradient colors={gradient} style={StyleSheet.absoluteFill} />
        {children}
      </View>
    </AppearingView>
  );
}
