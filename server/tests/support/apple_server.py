"""A local stand-in for Apple's key, token and revocation endpoints."""

import hashlib
import time
from contextlib import contextmanager
from typing import Annotated
from uuid import uuid4

import jwt
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from fastapi import FastAPI, Form
from fastapi.responses import JSONResponse
from jwt.algorithms import RSAAlgorithm
from pydantic import SecretStr

from sayso.adapters.apple import HttpAppleClient
from sayso.app import API_PREFIX
from tests.support.api_server import serve_app

ISSUER = "https://appleid.apple.com"
CLIENT_ID = "com.example.sayso"
TEAM_ID = "TEAM123456"
KEY_ID = "signing-key"
APPLE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
DEVELOPER_KEY = ec.generate_private_key(ec.SECP256R1())

FormField = Annotated[str, Form()]


class AppleServer:
    def __init__(self):
        self.subjects_by_code = {}
        self.revoked_tokens = []
        self.refused_tokens = set()
        self.is_available = True

    def create_credential(self, *, key=APPLE_KEY, key_id=KEY_ID, **claim_overrides):
        """Build the body of POST /auth/apple. A claim set to None is left out."""
        nonce, code = uuid4().hex, uuid4().hex
        claims = {
            "iss": ISSUER,
            "aud": CLIENT_ID,
            "sub": "apple-user",
            "exp": int(time.time()) + 600,
            "nonce": hashlib.sha256(nonce.encode()).hexdigest(),
            "email": "ana@example.com",
            "email_verified": True,
        } | claim_overrides
        self.subjects_by_code[code] = claims["sub"]
        claims = {name: value for name, value in claims.items() if value is not None}
        token = jwt.encode(claims, jwt.Key.load(key, "RS256"), "RS256", headers={"kid": key_id})
        return {"identityToken": token, "authorizationCode": code, "nonce": nonce}

    def create_app(self):
        app = FastAPI()

        @app.get("/auth/keys")
        def list_keys():
            key = RSAAlgorithm.to_jwk(APPLE_KEY.public_key(), as_dict=True)
            return {"keys": [key | {"kid": KEY_ID, "alg": "RS256", "use": "sig"}]}

        @app.post("/auth/token")
        def exchange_code(client_secret: FormField, code: FormField):
            verify_client_secret(client_secret)
            if code not in self.subjects_by_code:
                return JSONResponse({"error": "invalid_grant"}, 400)
            subject = self.subjects_by_code.pop(code)
            id_token = jwt.encode({"sub": subject}, jwt.Key.load(APPLE_KEY, "RS256"), "RS256")
            return {"refresh_token": f"refresh-{subject}", "id_token": id_token}

        @app.post("/auth/revoke")
        def revoke_token(client_secret: FormField, token: FormField):
            verify_client_secret(client_secret)
            if not self.is_available:
                return JSONResponse({}, 503)
            if token in self.refused_tokens:
                return JSONResponse({"error": "invalid_client"}, 400)
            self.revoked_tokens.append(token)
            return {}

        return app


def verify_client_secret(client_secret):
    key = jwt.Key.load(DEVELOPER_KEY.public_key(), "ES256")
    jwt.decode(client_secret, key, ["ES256"], audience=ISSUER, issuer=TEAM_ID, subject=CLIENT_ID)


@contextmanager
def run_apple_server(runtime):
    """Point the runtime's Apple client at a new stand-in, and yield the stand-in."""
    private_key = DEVELOPER_KEY.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )
    settings = runtime.settings.model_copy(
        update={
            "apple_client_id": CLIENT_ID,
            "apple_team_id": TEAM_ID,
            "apple_key_id": "KEY1234567",
            "apple_private_key": SecretStr(private_key.decode()),
        }
    )
    server = AppleServer()
    with serve_app(server.create_app()) as url:
        runtime.adapters.apple_client = HttpAppleClient(settings, url.removesuffix(API_PREFIX))
        yield server
