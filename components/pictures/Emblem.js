import Drawing from './Drawing';

export default function Emblem({name, size, style}) {
  return <Drawing name={`emblem-${name}`} style={style} width={size} />;
}
