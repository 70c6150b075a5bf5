const STALL_MS = 60_000;

/** Posts the form, reporting percent sent, which fetch cannot. Gives `{status, error}`; status 0 is no answer. */
export const send = (url, body, onProgress) =>
  new Promise((resolve) => {
    const request = new XMLHttpRequest();
    let stall;
    function keepWaiting() {
      clearTimeout(stall);
      stall = setTimeout(() => request.abort(), STALL_MS);
    }

    request.open('POST', url);
    request.setRequestHeader('accept', 'application/json');
    request.responseType = 'json';
    request.upload.onprogress = ({ loaded, total }) => {
      keepWaiting();
      onProgress(Math.floor((100 * loaded) / total));
    };
    request.onloadend = () => {
      clearTimeout(stall);
      resolve({ status: request.status, error: request.response?.error });
    };
    keepWaiting();
    request.send(body);
  });
