import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import History from 'lucide-react-native/icons/history';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppStore, useStoreState } from '../../hooks/useAppStore';
import { buyPro, restorePro } from '../../store/entitlementActions';
import { selectIsPro } from '../../store/selectors';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Logo } from '../../ui/Logo';
import { ModalScreen } from '../../ui/ModalScreen';
import { Notice } from '../../ui/Notice';
import { spacing } from '../../ui/tokens';
import { Price } from './Price';

const BENEFITS = [
  { glyph: History, title: 'Full history', detail: 'Scroll back as far as you have logged' },
  {
    glyph: CalendarDays,
    title: 'Month calendar',
    detail: 'Every day, tinted by surplus or deficit',
  },
  { glyph: Pencil, title: 'Edit any day', detail: 'Correct an entry from any date' },
  { glyph: Share, title: 'Export your data', detail: 'A full backup, or CSV for spreadsheets' },
];

export function UpgradeScreen() {
  const store = useAppStore();
  const navigation = useNavigation();
  const isPro = useStoreState(selectIsPro);
  const operation = useStoreState(state => state.billingOperation);
  const isPending = useStoreState(state => state.isPurchasePending);
  const [wasProAtOpening] = useState(isPro);
  const isAlreadyPro = wasProAtOpening && isPro;

  useEffect(() => {
    if (isPro && !wasProAtOpening && navigation.isFocused()) {
      navigation.goBack();
    }
  }, [isPro, wasProAtOpening, navigation]);

  const purchaseControls = (
    <>
      <Price />
      <Button
        label="Buy"
        isBusy={operation === 'buy'}
        isDisabled={operation === 'restore'}
        onPress={() => buyPro(store)}
      />
    </>
  );

  return (
    <ModalScreen
      primaryAction={
        isAlreadyPro ? <Button label="Done" onPress={navigation.goBack} /> : purchaseControls
      }
      secondaryAction={
        !isAlreadyPro && (
          <Button
            label="Restore"
            variant="plain"
            isBusy={operation === 'restore'}
            isDisabled={operation === 'buy'}
            onPress={() => restorePro(store)}
          />
        )
      }
    >
      {isPending && (
        <Notice message="Your purchase is pending. Pro unlocks once the store confirms the payment." />
      )}
      <View style={styles.hero}>
        <Logo />
        <AppText role="heading" preset="title" isCentered style={styles.title}>
          Plusminute Pro
        </AppText>
        <AppText color={isAlreadyPro ? 'surplus' : 'textSecondary'} isCentered>
          {isAlreadyPro ? 'You have Pro. Thank you!' : 'Pay once. No subscription.'}
        </AppText>
      </View>
      <ListCard>
        {BENEFITS.map(benefit => (
          <ListRow key={benefit.title} {...benefit} />
        ))}
      </ListCard>
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.sm },
  title: { marginTop: spacing.sm },
});
