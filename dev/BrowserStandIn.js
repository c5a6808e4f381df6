import {useEffect} from 'react';
import Card from '../components/layout/Card';
import Column from '../components/layout/Column';
import Copy from '../components/text/Copy';

/** Stands in for the WebView and loads nothing. */
export default function BrowserStandIn({source, onLoad, testID}) {
  useEffect(onLoad, [onLoad]);
  return (
    <Column>
      <Card testID={testID}>
        <Copy variant="note">A phone shows this page here:</Copy>
        <Copy variant="tag">{source.uri}</Copy>
      </Card>
    </Column>
  );
}
