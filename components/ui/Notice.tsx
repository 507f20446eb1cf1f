import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { TONES, type Tone } from './colors';
import { Icon, type IconName } from './Icon';
import { RADIUS, SPACING, useColors } from './theme';
import { useAnnouncement } from './useAnnouncement';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  primary: 'information-outline',
  success: 'check-circle-outline',
  attention: 'alert-outline',
  error: 'alert-circle-outline',
};

interface NoticeProps {
  tone: Tone;
  icon?: IconName;
  /** Text. It may contain an `AppText` for emphasis. */
  children: ReactNode;
  /** A text button or an icon button at the end. */
  action?: ReactNode;
}

/** An inline message. */
export function Notice({ tone, icon = DEFAULT_ICONS[tone], children, action }: NoticeProps) {
  const { background, foreground } = TONES[tone];
  return (
    <View
      style={[
        styles.notice,
        !!action && styles.noticeWithAction,
        { backgroundColor: useColors()[background] },
      ]}
    >
      <View style={styles.message}>
        <Icon name={icon} size={20} color={foreground} />
        <AppText
          variant="secondary"
          color={foreground}
          role={tone === 'error' ? 'alert' : undefined}
          aria-live="polite"
          style={styles.text}
        >
          {children}
        </AppText>
      </View>
      {action}
    </View>
  );
}

/** Renders nothing without a `message`. Screen readers announce it when it appears. */
export function ErrorNotice({ message }: { message: string | null }) {
  useAnnouncement(message);
  return message ? <Notice tone="error">{message}</Notice> : null;
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
  noticeWithAction: { paddingRight: 0 },
  message: { flex: 1, flexDirection: 'row', gap: SPACING.sm, paddingVertical: SPACING.md },
  text: { flex: 1 },
});
