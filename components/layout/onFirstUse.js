/** Stands for a module's default component, and keeps that module out of the start. */
export const onFirstUse = load =>
  function Loaded(props) {
    const Component = load().default;
    return <Component {...props} />;
  };
