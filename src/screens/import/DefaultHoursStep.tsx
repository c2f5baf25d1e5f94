import { HoursCard } from '../../components/forms/HoursCard';
import { useSettingsDraft } from '../../components/settings/useSettingsDraft';
import { WorkdaysSection } from '../../components/settings/WorkdaysSection';
import { toggleWorkday, type SettingsValues } from '../../domain/settings';
import { Button } from '../../ui/Button';
import { ModalScreen } from '../../ui/ModalScreen';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { IMPORT_TITLE } from './PickStep';

interface DefaultHoursStepProps {
  fileName: string;
  onContinue: (settings: SettingsValues) => void;
}

export function DefaultHoursStep({ fileName, onContinue }: DefaultHoursStepProps) {
  const { settings, updateSettings, hoursForm } = useSettingsDraft();
  return (
    <ModalScreen
      title={IMPORT_TITLE}
      subtitle={fileName}
      primaryAction={
        <Button
          label="Continue"
          isDisabled={!hoursForm.isValid}
          onPress={() => onContinue(settings)}
        />
      }
    >
      <Notice message="A CSV file holds days but no settings. Set your usual hours first." />
      <Section title="Default hours">
        <HoursCard {...hoursForm.cardProps} />
      </Section>
      <WorkdaysSection
        workdays={settings.workdays}
        onToggle={weekday => updateSettings(current => toggleWorkday(current, weekday))}
      />
    </ModalScreen>
  );
}
