import {zodResolver} from '@hookform/resolvers/zod';
import {PUBLISH_SCHEMAS} from '@streamside/functions/domain/content';
import {hashKey} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';

import {useTabWork} from './useTabWork';

export function areValuesEqual(first, second) {
  return hashKey([first]) === hashKey([second]);
}

function getBase({revision, fields}) {
  return {revision, fields};
}

/**
 * Holds the form of `item`. `base` is the revision that the form's values were
 * derived from. An unchanged form follows the server; a changed one keeps its
 * base, and has a conflict when the server's revision is newer.
 */
export function useContentForm(item) {
  const {collection} = item;
  const {initialWork, storeWork} = useTabWork(item);
  const [base, setBase] = useState(initialWork?.base ?? getBase(item));
  const form = useForm({
    defaultValues: initialWork?.fields ?? item.fields,
    resolver: zodResolver(PUBLISH_SCHEMAS[collection], undefined, {raw: true}),
    mode: 'onChange',
  });
  const fields = useWatch({control: form.control});
  const isDirty = !areValuesEqual(fields, base.fields);
  const hasStoredWork = useRef(Boolean(initialWork));

  function loadServerVersion() {
    setBase(getBase(item));
    form.reset(item.fields);
  }

  const followServer = useEffectEvent(() => {
    const isNewer =
      item.revision >= base.revision && !areValuesEqual(getBase(item), base);
    if (isNewer && (!isDirty || areValuesEqual(fields, item.fields))) {
      loadServerVersion();
    }
  });

  useEffect(() => {
    followServer();
  }, [item, isDirty]);

  useEffect(() => {
    // An unchanged form must not delete the work that another tab stored.
    if (isDirty || hasStoredWork.current) {
      storeWork(isDirty ? {fields, base} : null);
    }
    hasStoredWork.current = isDirty;
  }, [fields, base, isDirty, storeWork]);

  return {
    form,
    fields,
    isDirty,
    hasConflict: isDirty && item.revision > base.revision,
    /** The part of every callable's input that names the item and its revision. */
    target: {collection, itemId: item.id, baseRevision: base.revision},
    loadServerVersion,
    keepOwnVersion: () => setBase(getBase(item)),
    markSaved: setBase,
    deleteUnsavedWork: () => storeWork(null),
  };
}
