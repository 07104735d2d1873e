<resources>
    <color name="primary">#1a237e</color>
</resources>
