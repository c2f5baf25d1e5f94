import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { abbreviateName, formatMonth, MONTH_NAMES } from '../../domain/dateFormat';
import { createDateKey, getYear, MIN_DATE, type DateKey } from '../../domain/dateKey';
import { addMonths } from '../../domain/month';
import { AppText } from '../../ui/AppText';
import { ButtonPair } from '../../ui/ButtonPair';
import { Chip } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { PressableScale } from '../../ui/PressableScale';
import { RoundButton } from '../../ui/RoundButton';
import { Sheet } from '../../ui/Sheet';
import { size, spacing, TEXT_PRESETS } from '../../ui/tokens';

interface StepperProps extends PropsWithChildren {
  unit: string;
  isFirst: boolean;
  isLast: boolean;
  onStep: (stepCount: number) => void;
}

function Stepper({ unit, isFirst, isLast, onStep, children }: StepperProps) {
  return (
    <View style={styles.stepper}>
      <RoundButton
        label={`Previous ${unit}`}
        glyph={ChevronLeft}
        variant="plain"
        isDisabled={isFirst}
        onPress={() => onStep(-1)}
      />
      {children}
      <RoundButton
        label={`Next ${unit}`}
        glyph={ChevronRight}
        variant="plain"
        isDisabled={isLast}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

interface MonthNavigatorProps {
  monthStart: DateKey;
  currentMonth: DateKey;
  lastMonth: DateKey;
  onChange: (monthStart: DateKey) => void;
}

function MonthSheet({
  monthStart,
  currentMonth,
  lastMonth,
  onChange,
  onCancel,
}: MonthNavigatorProps & { onCancel: () => void }) {
  const [year, setYear] = useState(getYear(monthStart));
  return (
    <Sheet title="Jump to a month" onCancel={onCancel}>
      {dismiss => (
        <>
          <Stepper
            unit="year"
            isFirst={year <= getYear(MIN_DATE)}
            isLast={year >= getYear(lastMonth)}
            onStep={stepCount => setYear(year + stepCount)}
          >
            <AppText preset="heading">{year}</AppText>
          </Stepper>
          <View role="radiogroup" aria-label="Month" style={layout.wrapRow}>
            {MONTH_NAMES.map((name, index) => {
              const month = createDateKey(year, index + 1, 1);
              return (
                <Chip
                  key={name}
                  text={abbreviateName(name)}
                  label={formatMonth(month)}
                  isChecked={month === monthStart}
                  isDisabled={month > lastMonth}
                  onPress={() => dismiss(() => onChange(month))}
                  style={styles.month}
                />
              );
            })}
          </View>
          <ButtonPair
            confirmLabel="This month"
            onCancel={() => dismiss(onCancel)}
            onConfirm={() => dismiss(() => onChange(currentMonth))}
          />
        </>
      )}
    </Sheet>
  );
}

export function MonthNavigator(props: MonthNavigatorProps) {
  const { monthStart, lastMonth, onChange } = props;
  const [isJumping, setIsJumping] = useState(false);

  function jumpToMonth(month: DateKey) {
    setIsJumping(false);
    onChange(month);
  }

  return (
    <>
      <Stepper
        unit="month"
        isFirst={monthStart <= MIN_DATE}
        isLast={monthStart >= lastMonth}
        onStep={stepCount => onChange(addMonths(monthStart, stepCount))}
      >
        <PressableScale
          label={`${formatMonth(monthStart)}, jump to a month`}
          onPress={() => setIsJumping(true)}
          style={styles.monthButton}
        >
          <AppText
            preset="heading"
            isCentered
            maxFontSizeMultiplier={TEXT_PRESETS.gridNumber.maxScale}
            style={layout.shrink}
          >
            {formatMonth(monthStart)}
          </AppText>
          <Icon glyph={ChevronDown} color="textSecondary" size={16} />
        </PressableScale>
      </Stepper>
      {isJumping && (
        <MonthSheet {...props} onChange={jumpToMonth} onCancel={() => setIsJumping(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  monthButton: {
    flexShrink: 1,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  month: { flexBasis: '22%' },
});
