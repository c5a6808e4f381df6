import {useEffect, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {arrange} from '../../styles/arrange';
import {radius, space, widths} from '../../styles/measures';
import {palette} from '../../styles/palette';
import Footer from '../layout/Footer';
import {useScreen} from '../layout/useScreen';

/**
 * The body of a nave page: a picture, a vellum sheet and pinned actions. Wide
 * screens put the picture beside the sheet. A new `place` scrolls to the top.
 * `wrap` may put a gesture around all that scrolls.
 */
export default function Reader({
  picture,
  actions,
  place,
  wrap = content => content,
  children,
}) {
  const {isWide, insets} = useScreen();
  const scroller = useRef();
  const shownPlace = useRef(place);
  useEffect(() => {
    if (shownPlace.current !== place) {
      shownPlace.current = place;
      scroller.current.scrollTo({y: 0, animated: false});
    }
  }, [place]);

  const paddingBottom = space.xl + (actions ? 0 : insets.bottom);
  return (
    <View style={[arrange.fill, isWide && styles.spread]}>
      {isWide && <View style={[arrange.fill, arrange.centre]}>{picture}</View>}
      <View style={[arrange.fill, !isWide && arrange.column]}>
        <ScrollView
          bounces={false}
          contentContainerStyle={styles.scroll}
          ref={scroller}
          tabIndex={0}>
          {wrap(
            <View collapsable={false} style={styles.scroll}>
              {!isWide && <View style={arrange.centre}>{picture}</View>}
              <View style={[styles.sheet, {paddingBottom}]}>{children}</View>
            </View>,
          )}
        </ScrollView>
        {actions && <Footer style={styles.actions}>{actions}</Footer>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  spread: {
    alignSelf: 'center',
    flexDirection: 'row',
    gap: space.xl,
    maxWidth: widths.most,
    paddingHorizontal: space.xxl,
    width: '100%',
  },
  scroll: {flexGrow: 1},
  sheet: {
    backgroundColor: palette.vellum,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    flexGrow: 1,
    gap: space.m,
    paddingHorizontal: space.xl,
    paddingTop: 20,
    overflow: 'hidden',
  },
  actions: {
    backgroundColor: palette.vellum,
    borderTopColor: palette.honey,
    borderTopWidth: 1,
  },
});
