import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants';
import { PALETTE, RADII, SPACE } from '@/constants';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { SpeciesBubble } from './SpeciesBubble';
import { StyledText } from './StyledText';

type BlankStateProps = {
  title: string;
  message?: string;
  /** Replaces the animal illustration, for errors, searches and calm states. */
  icon?: IconName;
  tone?: Tone;
  species?: readonly [string, string];
  action?: { label: string; onPress: () => void };
  secondaryAction?: { label: string; onPress: () => void };
  children?: ReactNode;
};

/** Stands in for content that is empty, not found or failed to load. */
export function BlankState({
  title,
  message,
  icon,
  tone,
  species = ['Dog', 'Cat'],
  action,
  secondaryAction,
  children,
}: BlankStateProps): ReactNode {
  return (
    <View style={styles.container}>
      {icon ? (
        <View style={styles.iconRing}>
          <IconCircle icon={icon} tone={tone} size={76} />
        </View>
      ) : (
        <View style={styles.illustration}>
          <SpeciesBubble
            species={species[0]}
            size={92}
            color="creamStrong"
            ringWidth={4}
            style={styles.frontBubble}
          />
          <SpeciesBubble
            species={species[1]}
            size={74}
            color="medicationSoft"
            ringWidth={4}
            style={styles.backBubble}
          />
        </View>
      )}
      <View style={styles.text}>
        <StyledText role="heading" variant="sheetTitle" isCentered>
          {title}
        </StyledText>
        {message ? (
          <StyledText color="textSecondary" isCentered>
            {message}
          </StyledText>
        ) : null}
      </View>
      {children}
      {action && <Button label={action.label} onPress={action.onPress} style={styles.action} />}
      {secondaryAction && (
        <Button {...secondaryAction} variant="plain" size="pill" style={styles.secondaryAction} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.lg,
    paddingVertical: SPACE.xl,
  },
  iconRing: { padding: 6, borderRadius: RADII.full, backgroundColor: PALETTE.card },
  illustration: { width: 152, height: 152, borderRadius: RADII.full, backgroundColor: PALETTE.cream },
  frontBubble: { position: 'absolute', left: -4, top: 36 },
  backBubble: { position: 'absolute', right: 0, top: 22 },
  text: { gap: SPACE.xs, maxWidth: 320 },
  action: { minWidth: 234 },
  secondaryAction: { marginTop: -SPACE.sm },
});
