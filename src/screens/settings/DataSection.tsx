import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStoreState } from '../../hooks/useAppStore';
import { selectIsPro } from '../../store/selectors';
import { Badge } from '../../ui/Badge';
import { ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';

export function DataSection() {
  const { openExport, openImport, openUpgrade } = useAppNavigation();
  const isPro = useStoreState(selectIsPro);
  return (
    <>
      <Section title="Your data">
        <ListCard>
          <ListRow
            glyph={Share}
            title="Export data"
            detail="CSV or JSON"
            description={isPro ? undefined : 'needs Pro'}
            accessory={!isPro && <Badge text="Pro" tone="accent" />}
            onPress={openExport}
          />
          <ListRow
            glyph={Download}
            title="Import backup"
            detail="From an exported file"
            onPress={openImport}
          />
          <ListRow
            glyph={Sparkles}
            title="Upgrade / Restore purchase"
            detail={isPro ? 'Pro is unlocked' : 'Pay once, no subscription'}
            onPress={openUpgrade}
          />
        </ListCard>
      </Section>
      <Section title="Privacy">
        <ListCard>
          <ListRow
            glyph={ShieldCheck}
            tone="neutral"
            title="Your data stays on this device"
            detail="The developer collects nothing, and your data is in no cloud backup. An export keeps a copy for a new phone."
          />
        </ListCard>
      </Section>
    </>
  );
}
