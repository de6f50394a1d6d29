import {Image, StyleSheet} from 'react-native';
import icon from '@/assets/icon.png';
import {RADIUS, SIZE} from '@/constants/tokens';

const Logo = () => <Image aria-hidden source={icon} style={styles.logo} />;

const styles = StyleSheet.create({logo: {width: SIZE.logo, height: SIZE.logo, borderRadius: RADIUS.button}});

export default Logo;
