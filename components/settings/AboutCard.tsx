import { StyleSheet, View } from 'react-native';

import appConfig from '../../app.json';
import { APP_NAME } from '../../services/models/labels';
import { AppLogo } from '../ui/AppLogo';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { SPACING } from '../ui/theme';

export function AboutCard() {
  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <AppLogo size={48} />
        <View style={styles.names}>
          <AppText variant="cardTitle">{APP_NAME}</AppText>
          <AppText variant="secondary" color="onSurfaceVariant">
            Version {appConfig.expo.version}
          </AppText>
        </View>
      </View>
      <AppText variant="secondary" color="onSurfaceVariant">
        No account and no network. Your work leaves this phone only when you share a file or the
        phone makes its own backup.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg },
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  names: { flex: 1 },
});
