import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAppStore } from '../../hooks/useAppStore';
import { fetchPrice } from '../../store/entitlementActions';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/layout';
import { useScheme } from '../../ui/SchemeProvider';
import { size, COMPACT_MAX_SCALE } from '../../ui/tokens';

type PriceState = { status: 'loading' | 'unavailable' } | { status: 'loaded'; price: string };

const CAPTIONS = {
  loading: 'Loading price…',
  unavailable: 'Price unavailable',
  loaded: 'one time',
};

export function Price() {
  const store = useAppStore();
  const { color } = useScheme();
  const [state, setState] = useState<PriceState>({ status: 'loading' });

  useEffect(() => {
    if (state.status === 'loading') {
      fetchPrice(store).then(
        price => setState({ status: 'loaded', price }),
        () => setState({ status: 'unavailable' }),
      );
    }
  }, [state.status, store]);

  return (
    <View style={[layout.row, styles.price]}>
      {state.status === 'loading' && <ActivityIndicator aria-hidden color={color.accent} />}
      {state.status === 'loaded' && <AppText preset="figure">{state.price}</AppText>}
      <AppText
        color="textSecondary"
        maxFontSizeMultiplier={COMPACT_MAX_SCALE}
        style={layout.shrink}
      >
        {CAPTIONS[state.status]}
      </AppText>
      {state.status === 'unavailable' && (
        <Button label="Retry" variant="plain" onPress={() => setState({ status: 'loading' })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  price: { minHeight: size.target, justifyContent: 'center' },
});
