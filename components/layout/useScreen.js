import {createContext, useContext, useMemo} from 'react';
import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useServices} from '../../data/services';
import {space, widths} from '../../styles/measures';

const ScreenContext = createContext();

/** The room a page has, inside the notch and the system bars. */
export const useScreen = () => useContext(ScreenContext);
export const useHasLargeText = () => useScreen().hasLargeText;

export function ScreenProvider({children}) {
  const {textScale} = useServices();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const screen = useMemo(() => {
    const width = window.width - insets.left - insets.right;
    const gutter = width >= widths.tablet ? space.xxl : space.l;
    return {
      width,
      height: window.height - insets.top - insets.bottom,
      insets,
      gutter,
      /** The width inside a Column. */
      columnWidth: Math.min(width, widths.column + 2 * space.xxl) - 2 * gutter,
      isWide: width >= widths.wide,
      hasLargeText: textScale() >= 1.3,
    };
  }, [window, insets, textScale]);
  return <ScreenContext value={screen}>{children}</ScreenContext>;
}
