import {
  StackActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';

/**
 * Returns `closeScreen(action)`, which applies a stack `action`, by default a
 * pop, to this screen. Use it after an await: by then `goBack` may close another
 * screen, such as one that a reminder opened.
 */
export function useCloseScreen() {
  const navigation = useNavigation();
  const route = useRoute();

  return (action = StackActions.pop()) =>
    navigation.dispatch({
      ...action,
      source: route.key,
      target: navigation.getState().key,
    });
}
