import Copy from '../../../components/text/Copy';

/** It is as large as its tile allows already, so it keeps its size. */
export default function Letter({text, size, colour}) {
  return (
    <Copy
      allowFontScaling={false}
      colour={colour}
      selectable={false}
      style={{fontSize: size, lineHeight: size * 1.25}}
      variant="name">
      {text}
    </Copy>
  );
}
