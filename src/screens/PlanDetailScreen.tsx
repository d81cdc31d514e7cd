import type { ReactNode } from 'react';

import { ActionBar } from '../components/common/ActionBar';
import { Avatar } from '../components/common/Avatar';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { IconButton } from '../components/common/IconButton';
import { ListRow } from '../components/common/ListRow';
import { RowGroup } from '../components/common/RowGroup';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { Section } from '../components/common/Section';
import { MomentRow } from '../components/moment/MomentRow';
import { AlertPermissionBanner } from '../components/plan/AlertPermissionBanner';
import { PlanHeader } from '../components/plan/PlanHeader';
import { PlanOptions } from '../components/plan/PlanOptions';
import { PlanStatusBanner } from '../components/plan/PlanStatusBanner';
import { useNow } from '../contexts/ClockContext';
import { useLocale } from '../contexts/LocaleContext';
import { findMoment, getMomentDetails } from '../domain/moment/momentQueries';
import { summarizePlanAlert } from '../domain/plan/alertWording';
import { canCompletePlan, getPlanStatus } from '../domain/plan/plans';
import { findById, findByIds } from '../domain/records';
import { useJournal } from '../hooks/useJournal';
import { usePlanActions } from '../hooks/usePlanActions';
import type { ScreenProps } from '../types/navigation';

export function PlanDetailScreen({ route, navigation }: ScreenProps<'PlanDetail'>): ReactNode {
  const { planId } = route.params;
  const journal = useJournal();
  const locale = useLocale();
  const now = useNow();
  const { markHappened, cancelPlan, deletePlan, isDeleting } = usePlanActions();
  const plan = findById(journal.plans, planId);

  function openForm(): void {
    navigation.navigate('PlanEdit', { kind: 'plan', id: planId });
  }

  if (!plan) {
    return (
      <Screen exitButton="back" hasArtwork>
        {!isDeleting && (
          <ScrollContent>
            <EmptyState icons={['time', 'calendar', 'people']} title="This plan is gone" message="It has been deleted.">
              <Button label="Go back" onPress={navigation.goBack} />
            </EmptyState>
          </ScrollContent>
        )}
      </Screen>
    );
  }

  const status = getPlanStatus(plan, now);
  const isUpcoming = status === 'upcoming';
  const people = findByIds(journal.people, plan.personIds);
  const moment = plan.momentId === undefined ? undefined : findMoment(journal.months, plan.momentId);
  const alertSummary = summarizePlanAlert(journal, plan, locale, now);
  const headerButtons = (
    <>
      <IconButton icon="trash-outline" label="Delete plan" onPress={() => deletePlan(plan)} />
      {plan.state === 'scheduled' && <IconButton icon="create-outline" label="Edit plan" onPress={openForm} />}
    </>
  );
  return (
    <Screen exitButton="back" trailing={headerButtons} hasArtwork>
      <ScrollContent>
        <PlanHeader plan={plan} />
        <PlanStatusBanner status={status} />
        {isUpcoming && alertSummary.isScheduled && <AlertPermissionBanner />}
        {people.length > 0 && (
          <RowGroup>
            {people.map((person) => (
              <ListRow
                key={person.id}
                leading={<Avatar person={person} size={36} />}
                title={person.name}
                onPress={() => navigation.push('PersonProfile', { personId: person.id })}
              />
            ))}
          </RowGroup>
        )}
        {plan.state === 'scheduled' && (
          <PlanOptions
            plan={plan}
            isUpcoming={isUpcoming}
            alertSummary={alertSummary}
            onReschedule={openForm}
            onCancel={() => cancelPlan(plan)}
          />
        )}
        {moment && (
          <Section title={status === 'done' ? 'The moment' : 'Last time'}>
            <RowGroup>
              <MomentRow
                details={getMomentDetails(journal, moment)}
                onPress={() => navigation.push('MomentDetail', { momentId: moment.id })}
              />
            </RowGroup>
          </Section>
        )}
      </ScrollContent>
      {canCompletePlan(plan, now) && (
        <ActionBar>
          <Button
            variant={isUpcoming ? 'secondary' : 'primary'}
            icon="checkmark"
            label="Mark happened"
            onPress={() => markHappened(plan)}
          />
        </ActionBar>
      )}
      {status === 'cancelled' && (
        <ActionBar>
          <Button icon="calendar-outline" label="Reschedule" onPress={openForm} />
        </ActionBar>
      )}
    </Screen>
  );
}
