import { useNavigation } from '@react-navigation/native';
import { TAB_ICONS } from '../../../navigation/TabBar.js';

/**
 * @returns {(routeName: string, params?: object) => void} Opens a tab or a stack route, from a screen of either kind.
 */
export function useOpenRoute() {
  const navigation = useNavigation();
  return (routeName, params) =>
    routeName in TAB_ICONS
      ? navigation.navigate('Tabs', { screen: routeName }, { pop: true })
      : navigation.navigate(routeName, params);
}
