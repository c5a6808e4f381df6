import PlaceRows from './PlaceRows';

/** A place for each item's `target`, known by the target's `text`. It takes PlaceRows' props. */
export default function Matching(props) {
  return (
    <PlaceRows
      columns={1}
      labelOf={({place}) => place.target.text}
      {...props}
    />
  );
}
