import Card from '../../../components/base/Card.jsx';
import QueryStatus from '../../../components/base/QueryStatus.jsx';

/** A card with `children(data)` of `query`, or its own loading or error state. */
export default function FigureCard({query, children, ...cardProps}) {
  return (
    <Card {...cardProps}>
      {query.data ? children(query.data) : <QueryStatus query={query} />}
    </Card>
  );
}
