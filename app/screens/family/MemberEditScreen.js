import { usePreventRemove } from '@react-navigation/native';
import { MAX_MEMBER_COUNT } from '@sorotta/domain/limits.js';
import { getFullName } from '@sorotta/domain/members/memberNames.js';
import { normalizeMember } from '@sorotta/domain/members/normalizeMember.js';
import { suggestMemberValues } from '@sorotta/domain/members/suggestMemberValues.js';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Screen, useConfirm, useToast } from '../../components/index.js';
import { useDiscardConfirmation } from '../../components/overlay/useDiscardConfirmation.js';
import { useAccount } from '../../hooks/useAccount.js';
import { useMember, useMembers } from '../../hooks/useMembers.js';
import { useServices } from '../../hooks/useServices.js';
import { useToday } from '../../hooks/useToday.js';
import { MemberFields } from './MemberFields.js';
import { MEMBER_SECTIONS, resolveMemberForm, toFormValues } from './memberSchema.js';

/** The account holder starts with the sign-in identities. Normalising drops a phone number from outside Japan. */
function getSelfValues(account, today) {
  const phone = account?.identities.find(({ channel }) => channel === 'phone')?.recipient;
  return normalizeMember({ relation: 'self', email: account?.email, phone }, today);
}

/** Asks before unsaved changes are dropped. Returns a function that leaves the screen without asking. */
function useDiscardGuard(navigation, isDirty) {
  const confirmDiscard = useDiscardConfirmation();
  const [isFinished, setIsFinished] = useState(false);

  usePreventRemove(isDirty && !isFinished, async ({ data }) => {
    if (await confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  return () => setIsFinished(true);
}

/**
 * @param {import('../../navigation/routes.js').ScreenProps<{ memberId?: string,
 *   initialValues?: Record<string, string>, readFields?: Record<string, string>,
 *   hasPendingScan?: boolean } | undefined>} props
 *   `initialValues` pre-fill a new member. So do `readFields`, which are flagged as read from a photo.
 * @returns {import('react').ReactNode}
 */
export function MemberEditScreen({ navigation, route }) {
  const { memberId, initialValues, readFields = {} } = route.params ?? {};
  const { t } = useTranslation('family');
  const { actions, platform, scannedCards } = useServices();
  const confirm = useConfirm();
  const showToast = useToast();
  const today = useToday();
  const account = useAccount();
  const members = useMembers();
  const member = useMember(memberId);
  const [canBeSelf] = useState(member?.relation === 'self' || !members.some(({ relation }) => relation === 'self'));
  const [relationship, setRelationship] = useState({ relation: initialValues?.relation });
  const [scrollRequest, setScrollRequest] = useState(null);
  const isNewSelf = !memberId && canBeSelf && (!initialValues || initialValues.relation === 'self');
  const selfValues = isNewSelf ? getSelfValues(account, today) : {};
  const suggestedValues = suggestMemberValues(relationship, members);
  const storedValues = toFormValues(
    member ?? { ...selfValues, ...suggestedValues, ...initialValues, ...readFields },
    today,
  );
  const form = useForm({
    mode: 'onTouched',
    resolver: resolveMemberForm,
    context: { today },
    values: storedValues,
    resetOptions: { keepDirtyValues: true, keepErrors: true },
    shouldFocusError: false,
  });
  useEffect(
    () =>
      form.subscribe({
        name: ['relation', 'kinship'],
        formState: { values: true },
        callback: ({ values: { relation, kinship } }) => setRelationship({ relation, kinship }),
      }),
    [form],
  );
  const leaveScreen = useDiscardGuard(
    navigation,
    Object.keys({ ...form.formState.dirtyFields, ...readFields }).length > 0,
  );
  const readSources = Object.fromEntries(
    Object.keys(readFields)
      .filter((property) => !form.formState.dirtyFields[property])
      .map((property) => [property, 'photoRead']),
  );
  const suggestedSources = Object.fromEntries(Object.keys(suggestedValues).map((property) => [property, 'suggested']));
  const isAtLimit = !member && members.length >= MAX_MEMBER_COUNT;

  function saveMember(values) {
    const changedEntries = Object.entries(values).filter(
      ([property]) => !member || form.getFieldState(property).isDirty,
    );
    const savedId = actions.saveMember(
      { id: member?.id, ...Object.fromEntries(changedEntries) },
      { fieldSources: readSources },
    );
    if (route.params?.hasPendingScan) scannedCards.savePendingScan(savedId);
    platform.haptics.playSuccess();
    leaveScreen();
  }

  function showFirstError(errors) {
    platform.haptics.playWarning();
    setScrollRequest({
      property: MEMBER_SECTIONS.flatMap(({ properties }) => properties).find((property) => errors[property]),
    });
  }

  async function deleteMember() {
    const name = getFullName(member);
    if (
      await confirm({
        title: t('delete.title', { name }),
        message: t('delete.message'),
        confirmLabel: t('common:delete'),
        isDestructive: true,
      })
    ) {
      actions.deleteMember(memberId);
      showToast(t('delete.done', { name }));
      leaveScreen();
    }
  }

  return (
    <Screen
      testID="member-edit-screen"
      title={memberId ? t('form.editTitle') : t(isNewSelf ? 'addSelf' : 'addMember')}
      footer={
        <Button
          label={t('common:save')}
          isDisabled={isAtLimit}
          isLoading={form.formState.isSubmitSuccessful}
          onPress={form.handleSubmit(saveMember, showFirstError)}
        />
      }
    >
      {isAtLimit && <Banner tone="warning" message={t('form.limit', { limit: MAX_MEMBER_COUNT })} />}
      {!memberId && !isAtLimit && !route.params?.readFields && !initialValues?.livesAbroad && (
        <Button
          label={t('capture:scanMember')}
          icon="scan-line"
          variant="outline"
          onPress={() => navigation.replace('ScanMember', { initialValues })}
        />
      )}
      <MemberFields
        form={form}
        canBeSelf={canBeSelf}
        fieldSources={member ? member.fieldSources : { ...suggestedSources, ...readSources }}
        scrollRequest={scrollRequest}
      />
      {member && <Button label={t('delete.action')} icon="trash-2" variant="destructiveText" onPress={deleteMember} />}
    </Screen>
  );
}
