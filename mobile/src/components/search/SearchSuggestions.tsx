import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TradeId } from '../../api/schema';
import { useLocale } from '../../hooks/useLocale';
import { getTradeCover } from '../../lib/tradeCovers';
import { getTradeName, TRADE_IDS } from '../../lib/trades';
import { SPACING } from '../../theme';
import { Card, Chip, ChipGroup, ScreenScrollView, Text, TextLink } from '../ui';

interface SearchSuggestionsProps {
  recentQueries: string[];
  onQueryPress: (query: string) => void;
  onClearQueries: () => void;
  onTradePress: (tradeId: TradeId) => void;
}

/** What Search shows before typing: the recent searches and a tile for each trade. */
export function SearchSuggestions({
  recentQueries,
  onQueryPress,
  onClearQueries,
  onTradePress,
}: SearchSuggestionsProps): React.JSX.Element {
  const { t } = useTranslation();
  const locale = useLocale();

  return (
    <ScreenScrollView keyboardDismissMode="on-drag">
      {recentQueries.length > 0 && (
        <View style={styles.recentSearches}>
          <View style={styles.titleRow}>
            <Text role="heading" variant="heading">
              {t('search.recent')}
            </Text>
            <TextLink
              label={t('common.clear')}
              accessibilityLabel={t('search.clearRecent')}
              onPress={onClearQueries}
            />
          </View>
          <ChipGroup label={t('search.recent')}>
            {recentQueries.map((query) => (
              <Chip key={query} icon="time" label={query} onPress={() => onQueryPress(query)} />
            ))}
          </ChipGroup>
        </View>
      )}
      <Text role="heading" variant="heading" style={styles.tradesTitle}>
        {t('search.browseTrades')}
      </Text>
      <View style={styles.tiles}>
        {TRADE_IDS.map((tradeId) => (
          <Card
            key={tradeId}
            isPadded={false}
            onPress={() => onTradePress(tradeId)}
            style={styles.tile}
          >
            <Image
              source={getTradeCover(tradeId, String(tradeId))}
              accessibilityLabel=""
              style={styles.cover}
            />
            <View style={styles.tileLabel}>
              <Text variant="label">{getTradeName(tradeId, locale)}</Text>
            </View>
          </Card>
        ))}
      </View>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  recentSearches: { gap: SPACING.md, marginVertical: SPACING.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  tradesTitle: { marginTop: SPACING.xs },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  tile: { flexBasis: '40%', flexGrow: 1 },
  cover: { width: '100%', aspectRatio: 2 },
  tileLabel: { padding: 10 },
});
