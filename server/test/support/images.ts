import sharp from 'sharp';

export function createSolidImage({
  width = 60,
  height = 90,
  background = 'red',
} = {}) {
  return sharp({create: {width, height, channels: 3, background}});
}

export function createImageUpload(bytes) {
  const formData = new FormData();
  formData.append('file', new Blob([bytes], {type: 'image/jpeg'}), 'photo.jpg');
  return formData;
}

export async function setAvatar(user, background = 'red') {
  const bytes = await createSolidImage({background}).png().toBuffer();
  return user.put('/me/avatar', createImageUpload(bytes));
}
