import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import type { DateAmbiguity, DateOrder } from '../../backup/backup';
import { formatShortDate } from '../../domain/dateFormat';
import { Button } from '../../ui/Button';
import { ModalScreen } from '../../ui/ModalScreen';
import { Notice } from '../../ui/Notice';
import { RadioCards } from '../../ui/RadioCards';
import { IMPORT_TITLE } from './PickStep';

const ORDER_NAMES: Record<DateOrder, string> = {
  'day-first': 'Day first',
  'month-first': 'Month first',
  'year-first': 'Year first',
};

interface DateOrderStepProps {
  fileName: string;
  ambiguity: DateAmbiguity;
  onContinue: (order: DateOrder) => void;
}

export function DateOrderStep({ fileName, ambiguity, onContinue }: DateOrderStepProps) {
  const [selectedOrder, setSelectedOrder] = useState<DateOrder | null>(null);
  const options = ambiguity.readings.map(({ order, date }) => ({
    value: order,
    glyph: CalendarDays,
    title: formatShortDate(date),
    detail: ORDER_NAMES[order],
  }));
  return (
    <ModalScreen
      title={IMPORT_TITLE}
      subtitle={fileName}
      primaryAction={
        <Button
          label="Continue"
          isDisabled={selectedOrder === null}
          onPress={() => selectedOrder !== null && onContinue(selectedOrder)}
        />
      }
    >
      <Notice message="The dates in this file can be read in more than one way. Your answer applies to all of them." />
      <RadioCards
        title={`Which day is ${ambiguity.cellText}?`}
        options={options}
        value={selectedOrder}
        onChange={setSelectedOrder}
      />
    </ModalScreen>
  );
}
