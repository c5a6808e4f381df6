import PillButton from '../../../components/buttons/PillButton';
import Footer from '../../../components/layout/Footer';

/** The one way on from a board, pinned beneath it. */
export default function Onward(buttonProps) {
  return (
    <Footer>
      <PillButton iconAfter="arrow-forward" {...buttonProps} />
    </Footer>
  );
}
