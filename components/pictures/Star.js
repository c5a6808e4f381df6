import Emblem from './Emblem';

export default function Star({isLit = true, ...rest}) {
  return <Emblem name={isLit ? 'star' : 'star-empty'} {...rest} />;
}
