import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Company } from '../../api/schema';
import { createStylesHook } from '../../hooks/useColors';
import { RADIUS, SPACING } from '../../theme';
import { CompanyLogo } from '../media/Avatars';
import { MediaImage } from '../media/MediaImage';
import { TradeCover } from '../media/TradeCover';

const COVER_ASPECT_RATIO = 1.95;
export const LOGO_SIZE = 72;

export function useCompanyCoverHeight(): number {
  return useWindowDimensions().width / COVER_ASPECT_RATIO;
}

/** The full-width cover, with the logo over its lower edge. */
export function CompanyCover({ company }: { company: Company }): React.JSX.Element {
  const styles = useStyles();
  const height = useCompanyCoverHeight();
  return (
    <View aria-hidden>
      <View style={[styles.cover, { height }]}>
        <MediaImage
          mediaKey={company.cover_key}
          variant="full"
          fallback={<TradeCover tradeId={company.trade_id} ownerId={company.id} />}
        />
      </View>
      <LogoFrame>
        <CompanyLogo company={company} size={LOGO_SIZE} />
      </LogoFrame>
    </View>
  );
}

/** Places a logo over the lower edge of the cover before it. */
export function LogoFrame({ children }: { children: ReactNode }): React.JSX.Element {
  return <View style={useStyles().logo}>{children}</View>;
}

const useStyles = createStylesHook((colors) => ({
  cover: { backgroundColor: colors.tones.neutral.background },
  logo: {
    alignSelf: 'flex-start',
    marginTop: -LOGO_SIZE / 2 - SPACING.xs,
    marginBottom: SPACING.sm,
    marginLeft: SPACING.screen - SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
}));
