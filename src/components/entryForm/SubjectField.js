import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { draftSubjectChosen } from '../../store/draftsSlice';
import { useGetLastHoursBySubjectQuery } from '../../store/endpoints/entries';
import { useListSubjectsQuery } from '../../store/endpoints/subjects';
import { getSubjectAccentName } from '../../theme';
import { SubjectSheet } from '../subjects/SubjectSheet';
import { Chip } from '../ui/Chip';
import { Field } from '../ui/Field';
import { Row } from '../ui/Flex';
import { QueryBoundary } from '../ui/QueryBoundary';

export function SubjectField({ draft, isCoreTracked, ...fieldProps }) {
  const dispatch = useDispatch();
  const subjectsQuery = useListSubjectsQuery();
  const { data: lastHoursBySubject } = useGetLastHoursBySubjectQuery();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedId = draft.values.subjectId;
  const isOffered = ({ id, hidden }) =>
    !hidden || id === selectedId || id === draft.initialValues.subjectId;

  function chooseSubject({ id: subjectId }) {
    const lastHours = lastHoursBySubject?.[subjectId];
    dispatch(draftSubjectChosen({ id: draft.id, subjectId, lastHours }));
  }

  return (
    <Field label="Subject" {...fieldProps}>
      <QueryBoundary queries={[subjectsQuery]} skeletonHeights={[148]}>
        {() => (
          <Row wrap>
            {subjectsQuery.data.filter(isOffered).map((subject) => (
              <Chip
                key={subject.id}
                role="radio"
                label={subject.name}
                icon={subject.iconName}
                accent={getSubjectAccentName(subject)}
                isSelected={subject.id === selectedId}
                onPress={() => chooseSubject(subject)}
              />
            ))}
            <Chip label="Add subject" icon="add" isDashed onPress={() => setIsSheetOpen(true)} />
          </Row>
        )}
      </QueryBoundary>
      {isSheetOpen && (
        <SubjectSheet
          isCoreTracked={isCoreTracked}
          onSaved={chooseSubject}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Field>
  );
}
