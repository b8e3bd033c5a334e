<resources>
    <string name="app_name">Pinfolio</string>
</resources>
