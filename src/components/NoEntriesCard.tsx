import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';

export function NoEntriesCard({
  title = 'No days logged yet',
  message,
}: {
  title?: string;
  message: string;
}) {
  const { openTab } = useAppNavigation();
  return (
    <Card>
      <EmptyState glyph={CalendarPlus} title={title} message={message}>
        <Button label="Go to Today" onPress={() => openTab('Today')} />
      </EmptyState>
    </Card>
  );
}
