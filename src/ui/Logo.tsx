import { Image, StyleSheet } from 'react-native';
import logoImage from '../../assets/logo.png';

export function Logo() {
  return <Image source={logoImage} aria-hidden style={styles.logo} />;
}

const styles = StyleSheet.create({
  logo: { width: 76, height: 76 },
});
