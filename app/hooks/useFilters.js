import { useState } from 'react';

/** The state of a filter card. `defaults` holds an array for each row of chips, and a `sort`. */
export function useFilters(defaults) {
  const [values, setValues] = useState(defaults);
  const [isOpen, setOpen] = useState(false);
  const { sort, ...rows } = values;
  const count = Object.values(rows).flat().length + Number(sort !== defaults.sort);
  return {
    values,
    isOpen,
    button: { count, isOpen, onPress: () => setOpen(!isOpen) },
    chips: (name) => ({
      multiple: name !== 'sort',
      value: values[name],
      onChange: (value) => setValues({ ...values, [name]: value }),
    }),
    clear: () => setValues(defaults),
    showAll: () => setValues((current) => ({ ...defaults, sort: current.sort })),
  };
}
