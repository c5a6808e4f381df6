import {useEffect} from 'react';
import {Keyboard, StatusBar, StyleSheet, View} from 'react-native';
import Covered from '../../components/layout/Covered';
import {useAndroidBack} from '../../components/layout/useAndroidBack';
import Backdrop from '../../components/pictures/Backdrop';
import {palette} from '../../styles/palette';

export default function Curtain({popup, testID, children}) {
  useAndroidBack();
  useEffect(() => {
    Keyboard.dismiss();
  }, []);
  return (
    <View style={[StyleSheet.absoluteFill, styles.curtain]} testID={testID}>
      <StatusBar barStyle="light-content" />
      <Backdrop name="nave" />
      <Covered isCovered={Boolean(popup)}>{children}</Covered>
      {popup}
    </View>
  );
}

const styles = StyleSheet.create({curtain: {backgroundColor: palette.nave}});
