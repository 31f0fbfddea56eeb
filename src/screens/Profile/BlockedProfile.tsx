import type {Profile} from '@bambalina/core/social/profile';
import {useTranslation} from 'react-i18next';
import {NoticeCard} from '../../components/NoticeCard';
import {UnblockButton} from '../../components/people/UnblockButton';
import {ScrollContent} from '../../components/ScrollContent';
import {ProfileIdentity} from './ProfileIdentity';

export function BlockedProfile({profile}: {profile: Profile}) {
  const {t} = useTranslation();
  return (
    <ScrollContent>
      <ProfileIdentity user={profile} />
      <NoticeCard message={t('profile.blockedNotice')} />
      <UnblockButton user={profile} />
    </ScrollContent>
  );
}
