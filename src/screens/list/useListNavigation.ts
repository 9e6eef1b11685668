import { useNavigation } from '@react-navigation/native';
import type { ScreenProps } from '../../state/routes';

export const useListNavigation = (): ScreenProps<'List'>['navigation'] => useNavigation();
