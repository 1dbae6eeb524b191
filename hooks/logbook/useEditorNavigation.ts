import { StackActions, useNavigation } from '@react-navigation/native';

type EditorParams = ReactNavigation.RootParamList['ContactEditor'];

/** Another editor has unsaved edits, and an activation awaits its next contact. */
const KEPT_ROUTES = ['ContactEditor', 'Activation'];

/** Returns null for a new contact. */
function getContactId(params: object = {}): unknown {
  return 'contactId' in params ? params.contactId : null;
}

/**
 * The editor and Call Sign Detail open each other, so the stack can hold an
 * earlier editor whose unsaved edits must stay.
 */
export function useEditorNavigation() {
  const navigation = useNavigation();
  const getEarlierRoutes = () =>
    navigation.getState()?.routes.slice(0, -1) ?? [];

  /** Returns to the editor that already has this contact, if there is one. */
  function openEditor(params: EditorParams): void {
    if (!navigation.isFocused()) {
      return;
    }
    const routes = getEarlierRoutes();
    const editorIndex = routes.findIndex(
      (route) =>
        route.name === 'ContactEditor' &&
        getContactId(route.params) === getContactId(params),
    );
    if (editorIndex < 0) {
      navigation.navigate('ContactEditor', params);
    } else {
      navigation.dispatch(StackActions.pop(routes.length - editorIndex));
    }
  }

  /** Leads to the Logbook, or one screen back if that would close one of KEPT_ROUTES. */
  function createCloseAction() {
    // The tab navigator ignores a params object that it has already handled.
    return getEarlierRoutes().some((route) => KEPT_ROUTES.includes(route.name))
      ? StackActions.pop()
      : StackActions.popTo('Tabs', { screen: 'Logbook' });
  }

  return { openEditor, createCloseAction };
}
