import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { layout } from './layout';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (message === undefined) {
    return null;
  }
  return (
    <View role="alert" style={layout.row}>
      <Icon glyph={CircleAlert} color="deficit" size={16} />
      <AppText preset="secondaryStrong" color="deficit" style={layout.fill}>
        {message}
      </AppText>
    </View>
  );
}
