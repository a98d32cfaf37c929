import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { COLLECTION_NAMES, RECORD_LABELS } from '../../domain/backup/backupFormat';
import type { Configuration } from '../../domain/model/types';
import { formatCount, formatNumber } from '../../utils/formatText';

export function RecordCounts({ configuration }: { configuration: Configuration }) {
  return (
    <View style={styles.row}>
      {COLLECTION_NAMES.map((collection) => {
        const count = configuration[collection].length;
        const label = RECORD_LABELS[collection];
        return (
          <Card
            key={collection}
            accessible
            aria-label={formatCount(count, label.toLowerCase())}
            style={styles.card}
          >
            <AppText variant="sheetTitle" maxFontSizeMultiplier={1.4} style={styles.count}>
              {formatNumber(count)}
            </AppText>
            <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
              {count === 1 ? label : `${label}s`}
            </AppText>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  card: { flex: 1, alignItems: 'center', paddingVertical: 12, gap: 1 },
  count: { fontSize: 26 },
});
