import {buildLinkPath} from '@bambalina/core/links/linkPaths';
import type {PushMessage} from '@bambalina/core/notifications/PushGateway';
import type {Language} from '@bambalina/core/text/language';

interface Actor {
  id: string;
  displayName: string;
}

export function buildFollowMessage(
  actor: Actor,
  language: Language,
): PushMessage {
  const text = {
    en: {
      title: 'New follower',
      body: `${actor.displayName} started following you`,
    },
    es: {
      title: 'Alguien nuevo te sigue',
      body: `${actor.displayName} empezó a seguirte`,
    },
  };
  return {...text[language], path: buildLinkPath('user', actor.id)};
}

/** Holds no review text: a lock screen cannot cover a spoiler. */
export function buildLikeMessage(
  actor: Actor,
  review: {id: string; productionTitle: string},
  language: Language,
): PushMessage {
  const text = {
    en: {
      title: 'New like',
      body: `${actor.displayName} liked your review of ${review.productionTitle}`,
    },
    es: {
      title: 'Nuevo me gusta',
      body: `A ${actor.displayName} le gustó tu reseña de ${review.productionTitle}`,
    },
  };
  return {...text[language], path: buildLinkPath('review', review.id)};
}
