import useModuleEntries from '../../hooks/session/useModuleEntries.js';

/** Renders the components that feature modules list under `name` (src/routes/modules.js). */
export default function ModuleSlot({name, ...props}) {
  return useModuleEntries(name).map(({component: Component}, index) => (
    <Component key={index} {...props} />
  ));
}
