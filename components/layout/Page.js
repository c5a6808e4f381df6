import {useIsFocused} from '@react-navigation/native';
import {StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {palette} from '../../styles/palette';
import Backdrop from '../pictures/Backdrop';
import AfterFirstFrame from './AfterFirstFrame';
import Covered from './Covered';
import Header from './Header';

function FocusedStatusBar({isDark}) {
  return (
    useIsFocused() && (
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
    )
  );
}

/**
 * A whole screen: the pale wall, or the nave when `isDark`. A `title` brings
 * the header, with `action` on its right; `onBack` takes the place of going
 * back a page. A `popup` covers all of it.
 */
export default function Page({
  testID,
  title,
  action,
  onBack,
  isDark,
  popup,
  children,
}) {
  const {left, right} = useSafeAreaInsets();
  return (
    <View style={[styles.page, isDark && styles.nave]} testID={testID}>
      <FocusedStatusBar isDark={isDark} />
      {isDark ? (
        <Backdrop name="nave" />
      ) : (
        <AfterFirstFrame>
          <Backdrop name="wall" />
        </AfterFirstFrame>
      )}
      <Covered
        isCovered={Boolean(popup)}
        style={{marginLeft: left, marginRight: right}}>
        {title && (
          <Header
            action={action}
            isDark={isDark}
            onBack={onBack}
            title={title}
          />
        )}
        {children}
      </Covered>
      {popup}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {backgroundColor: palette.wall, flex: 1, overflow: 'hidden'},
  nave: {backgroundColor: palette.nave},
});
